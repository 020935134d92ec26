import { useState } from "react";

import QueryResult from "../../components/ui/QueryResult";
import Screen from "../../components/ui/Screen";
import { getBeneficiaryFormData } from "../../database/beneficiaryRepository";
import { createRecord } from "../../domain/recordDefaults";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { useToday } from "../../hooks/useToday";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import BeneficiaryForm from "./BeneficiaryForm";

export default function BeneficiaryFormScreen({ route }) {
  const { centreId, beneficiaryId, prefill } = route.params;
  const { database } = useWorkspace();
  const today = useToday();
  const query = useLiveQuery(getBeneficiaryFormData, { centreId, beneficiaryId, today }, ["beneficiaries"]);
  const [newRecord] = useState(() =>
    createRecord("beneficiaries", { type: "child", ...prefill, centreId, id: database.createUuid() }),
  );

  return (
    <Screen
      title={t(`beneficiaries.form.${beneficiaryId ? "editTitle" : "newTitle"}`)}
      subtitle={query.data?.centre?.name}
    >
      <QueryResult query={query}>
        {({ storedRecord, beneficiaries }) => (
          <BeneficiaryForm initialRecord={storedRecord ?? newRecord} beneficiaries={beneficiaries} today={today} />
        )}
      </QueryResult>
    </Screen>
  );
}

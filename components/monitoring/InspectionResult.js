import difference from "lodash/difference";

import { getPreviousAnswers } from "../../domain/inspections";
import { listFailedItems } from "../../domain/monitoringScore";
import { hasPermission } from "../../domain/permissions";
import { useProfile } from "../../hooks/useSession";
import { t } from "../../i18n";
import PhotoStrip from "../photos/PhotoStrip";
import Card from "../ui/Card";
import Deferred from "../ui/Deferred";
import Notice from "../ui/Notice";
import ScrollContent from "../ui/ScrollContent";
import Section from "../ui/Section";
import Text from "../ui/Text";
import AnswerSection from "./AnswerSection";
import InspectionActions from "./InspectionActions";
import ScoreCard from "./ScoreCard";

/** `result` comes from getInspectionResult. */
export default function InspectionResult({ result }) {
  const { inspection, previousInspection, centre } = result;
  const { items, answers, score, observations, photoKeys } = inspection;
  const canChange = hasPermission(useProfile(), "submitMonitoring");
  const failedItems = listFailedItems(items, answers);
  const answerProps = { answers, previousAnswers: getPreviousAnswers(items, previousInspection) };

  return (
    <ScrollContent canPullToSync>
      <ScoreCard {...result} />
      {score !== null && failedItems.length === 0 && (
        <Notice tone="normal" message={t("monitoring.result.noneFailed")} />
      )}
      <AnswerSection title={t("monitoring.result.failed")} items={failedItems} {...answerProps} />
      {(observations !== "" || photoKeys.length > 0) && (
        <Section title={t("monitoring.result.observationsAndPhotos")}>
          <Card>
            {observations !== "" && <Text>{observations}</Text>}
            {photoKeys.length > 0 && <PhotoStrip photoKeys={photoKeys} />}
          </Card>
        </Section>
      )}
      <Deferred>
        <AnswerSection
          title={t(failedItems.length > 0 ? "monitoring.result.otherAnswers" : "monitoring.result.answers")}
          items={difference(items, failedItems)}
          {...answerProps}
        />
        {canChange && <InspectionActions inspection={inspection} centre={centre} />}
      </Deferred>
    </ScrollContent>
  );
}

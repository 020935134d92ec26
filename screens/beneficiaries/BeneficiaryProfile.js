import { useNavigation } from "@react-navigation/native";
import { useState } from "react";

import ButtonPair from "../../components/app/ButtonPair";
import BeneficiaryHeader from "../../components/beneficiaries/BeneficiaryHeader";
import Timeline from "../../components/entries/Timeline";
import GrowthPanel from "../../components/growth/GrowthPanel";
import Button from "../../components/ui/Button";
import Footer from "../../components/ui/Footer";
import SegmentBar from "../../components/ui/SegmentBar";
import VaccinePanel from "../../components/vaccines/VaccinePanel";
import { ENTRY_KINDS } from "../../domain/enums";
import { useSheets } from "../../hooks/useSheets";
import { t } from "../../i18n";
import AddEntrySheet from "../entries/AddEntrySheet";
import EnrolmentCard from "./EnrolmentCard";

const PANEL_BY_TAB = { growth: GrowthPanel, vaccines: VaccinePanel };

function selectEntries(timelineItems) {
  return timelineItems.filter(({ kind }) => ENTRY_KINDS.includes(kind)).map(({ record }) => record);
}

export default function BeneficiaryProfile({ profile, today }) {
  const { beneficiary, timelineItems } = profile;
  const navigation = useNavigation();
  const { openSheet } = useSheets();
  const [tab, setTab] = useState("timeline");
  const tabs = beneficiary.type === "child" ? ["timeline", "growth", "vaccines"] : ["timeline", "vaccines"];
  const Panel = PANEL_BY_TAB[tab];

  const header = (
    <>
      <BeneficiaryHeader profile={profile} today={today} />
      <EnrolmentCard profile={profile} today={today} />
      <SegmentBar
        label={t("beneficiaries.detail.sections")}
        options={tabs.map((value) => ({ value, label: t(`beneficiaries.detail.tabs.${value}`) }))}
        value={tab}
        onChange={setTab}
      />
    </>
  );

  return (
    <>
      <Timeline
        items={timelineItems}
        beneficiary={beneficiary}
        today={today}
        header={header}
        panel={Panel && <Panel beneficiary={beneficiary} entries={selectEntries(timelineItems)} today={today} />}
      />
      {beneficiary.status === "active" && (
        <Footer>
          <ButtonPair>
            <Button
              variant="secondary"
              icon="walk-outline"
              label={t("beneficiaries.detail.visit")}
              onPress={() => navigation.navigate("VisitForm", { beneficiaryId: beneficiary.id })}
            />
            <Button
              icon="add"
              label={t("beneficiaries.detail.addEntry")}
              onPress={() => openSheet(AddEntrySheet, { beneficiary })}
            />
          </ButtonPair>
        </Footer>
      )}
    </>
  );
}

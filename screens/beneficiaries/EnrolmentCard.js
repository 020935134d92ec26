import DeliveryCard from "../../components/beneficiaries/DeliveryCard";
import ExitNotice from "../../components/beneficiaries/ExitNotice";
import NewbornSchedule, { findOpenNewbornVisit } from "../../components/beneficiaries/NewbornSchedule";
import PregnancyCard from "../../components/beneficiaries/PregnancyCard";
import Card from "../../components/ui/Card";
import { isBornOfDelivery } from "../../domain/newbornVisits";
import { hasLiveBirth } from "../../domain/pregnancy";
import { useSheets } from "../../hooks/useSheets";
import BabySheet from "./BabySheet";
import DeliverySheet from "./DeliverySheet";
import { useBeneficiaryActions } from "./useBeneficiaryActions";

function findSuggestedAction(actions, { exitReason }) {
  const names = exitReason === "death" ? ["markDeceased"] : ["enrolAgain", "newPregnancy"];
  // A new pregnancy is not suggested to a woman who has just lost one; it stays in the menu.
  return exitReason === "pregnancyLoss" ? null : actions.find(({ name }) => names.includes(name));
}

/** The current stage of an enrolment: its end, a pregnancy, a delivery, or a baby's newborn visits. */
export default function EnrolmentCard({ profile, today }) {
  const { beneficiary, family, risk, newbornStrip } = profile;
  const { openSheet } = useSheets();
  const actions = useBeneficiaryActions(profile, today);
  const newbornSchedule = <NewbornSchedule strip={newbornStrip} today={today} />;

  function offerBabyRegistration(mother) {
    if (hasLiveBirth(mother) && !family.children.some((child) => isBornOfDelivery(child, mother))) {
      openSheet(BabySheet, { mother, registeredCount: 0 });
    }
  }

  if (beneficiary.status !== "active") {
    return <ExitNotice beneficiary={beneficiary} action={findSuggestedAction(actions, beneficiary)} />;
  }
  if (beneficiary.type === "pregnant") {
    return (
      <PregnancyCard
        lmpDate={beneficiary.lmpDate}
        findings={risk.findings}
        today={today}
        onRecordDelivery={() => openSheet(DeliverySheet, { woman: beneficiary, onSaved: offerBabyRegistration })}
      />
    );
  }
  if (beneficiary.type === "lactating") {
    return (
      <DeliveryCard
        woman={beneficiary}
        babies={family.babies}
        today={today}
        onRegisterBaby={() => offerBabyRegistration(beneficiary)}
      >
        {newbornSchedule}
      </DeliveryCard>
    );
  }
  return findOpenNewbornVisit(newbornStrip) ? <Card>{newbornSchedule}</Card> : null;
}

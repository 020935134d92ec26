import { useEffect, useRef } from "react";

import { MEASUREMENT_POSITIONS } from "../../domain/enums";
import { findLeadingResult, listEntryResults } from "../../domain/growthResults";
import { useDebouncedValue } from "../../hooks/useDebouncedValue";
import { useEntries } from "../../hooks/useEntries";
import { t } from "../../i18n";
import { getMeasurementPosition } from "../../utils/entryValues";
import { getEnumOptions } from "../../utils/enumText";
import { RESULT_DELAY_MS } from "../entries/MeasurementInputGroup";
import GrowthInputs from "../growth/GrowthInputs";
import GrowthResult from "../growth/GrowthResult";
import RowGroup from "../ui/RowGroup";
import SegmentBar from "../ui/SegmentBar";
import SwitchRow from "../ui/SwitchRow";
import WeighingChildCard from "./WeighingChildCard";

/**
 * The measurements of `child`, with the valid part of them as `entry`. The inputs stay mounted from one child to the
 * next, which keeps the keyboard open, and the status repeats beside the name, where the keyboard cannot cover it.
 */
export default function WeighingFields({ form, child, entry, onChooseChild }) {
  const inputsRef = useRef(null);
  // The query and the debounced value both lag behind a change of child.
  const entries = (useEntries(child.id).data ?? []).filter(({ beneficiaryId }) => beneficiaryId === child.id);
  const debouncedEntry = useDebouncedValue(entry, RESULT_DELAY_MS);
  const shownEntry = debouncedEntry.beneficiaryId === child.id ? debouncedEntry : { ...entry, data: {} };
  const status = findLeadingResult(listEntryResults(shownEntry, child), shownEntry.data.hasOedema)?.status;

  useEffect(() => {
    inputsRef.current.focus();
  }, [child.id]);

  return (
    <>
      <WeighingChildCard child={child} date={entry.date} status={status} onPress={onChooseChild} />
      <GrowthInputs ref={inputsRef} autoFocus form={form} entry={entry} entries={entries} onSubmit={form.submit} />
      <SegmentBar
        label={t("growth.position")}
        options={getEnumOptions("measurementPosition", MEASUREMENT_POSITIONS)}
        value={getMeasurementPosition({ ...form.values, date: entry.date }, child)}
        onChange={(position) => form.setValue("data.measurementPosition", position)}
      />
      <GrowthResult entry={shownEntry} child={child} />
      <RowGroup>
        <SwitchRow label={t("growth.oedemaQuestion")} {...form.getFieldProps("data.hasOedema")} />
      </RowGroup>
    </>
  );
}

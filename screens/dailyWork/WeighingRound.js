import { useState } from "react";

import { findNextChild } from "../../domain/weighingRound";
import WeighingForm from "./WeighingForm";
import WeighingSummary from "./WeighingSummary";

/** Takes the unmeasured children of `round`, a result of getWeighingRound, one by one, then shows the summary. */
export default function WeighingRound({ round, ...dayProps }) {
  // The current child is state rather than derived, so that a pull never puts typed numbers under another name.
  const [currentChild, setCurrentChild] = useState(() => findNextChild(round.rows, []));
  const [handledIds, setHandledIds] = useState([]);

  function showNextChild(handledId) {
    const ids = [...handledIds, handledId];
    setHandledIds(ids);
    setCurrentChild(findNextChild(round.rows, ids));
  }

  function resumeRound(child) {
    setHandledIds([]);
    setCurrentChild(child);
  }

  if (!currentChild) {
    return <WeighingSummary round={round} onResume={resumeRound} {...dayProps} />;
  }
  return (
    <WeighingForm
      round={round}
      child={round.rows.find(({ child }) => child.id === currentChild.id)?.child ?? currentChild}
      onNext={() => showNextChild(currentChild.id)}
      onSelectChild={setCurrentChild}
      onFinish={() => setCurrentChild(null)}
      {...dayProps}
    />
  );
}

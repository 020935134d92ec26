import range from "lodash/range";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { LIMITS } from "../../domain/limits";
import { isFailingAnswer } from "../../domain/monitoringScore";
import { colors, radii, sizes, spacing } from "../../theme";
import { formatEnum } from "../../utils/enumText";
import { formatAnswer } from "../../utils/monitoringText";
import Text from "../ui/Text";
import Touchable from "../ui/Touchable";

const ANSWERS_BY_TYPE = {
  yesNo: ["yes", "no", "notApplicable"],
  score: [...range(LIMITS.itemScore.min, LIMITS.itemScore.max + 1), "notApplicable"],
};
// Below this window width, six scores do not fit on one line at the size of a touch target.
const MIN_SCORE_LINE_WIDTH = 360;
const HIT_SLOP = spacing.xs / 2;

function getSelectedColor(answer) {
  if (answer === "notApplicable") return colors.secondaryText;
  return isFailingAnswer(answer) ? colors.severe : colors.primary;
}

export default function AnswerButtons({ label, answerType, value, onChange }) {
  const { width } = useWindowDimensions();
  const isScoreLine = answerType === "score" && width >= MIN_SCORE_LINE_WIDTH;
  const isScoreGrid = answerType === "score" && !isScoreLine;

  return (
    <View role="radiogroup" aria-label={label} style={[styles.buttons, isScoreLine && styles.scoreLine]}>
      {ANSWERS_BY_TYPE[answerType].map((answer) => (
        <Touchable
          key={answer}
          role="radio"
          aria-label={formatAnswer(answer)}
          aria-checked={answer === value}
          hitSlop={HIT_SLOP}
          onPress={() => onChange(answer)}
          style={[
            styles.button,
            isScoreLine && styles.lineButton,
            isScoreGrid && (answer === "notApplicable" ? styles.wideGridButton : styles.gridButton),
            answer === value && { backgroundColor: getSelectedColor(answer) },
          ]}
        >
          <Text variant="label" weight="bold" align="center" color={answer === value ? "inverseText" : "text"}>
            {typeof answer === "number" ? String(answer) : formatEnum("answer", answer)}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
  scoreLine: { gap: spacing.xs },
  button: {
    flexGrow: 1,
    flexBasis: "30%",
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.small,
    backgroundColor: colors.background,
  },
  lineButton: { flexBasis: "auto", minWidth: sizes.touchTarget - 2 * HIT_SLOP },
  // Four columns, of which the last answer takes two.
  gridButton: { flexBasis: "22%" },
  wideGridButton: { flexBasis: "47%", flexGrow: 2 },
});

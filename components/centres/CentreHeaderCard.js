import { StyleSheet } from "react-native";

import { spacing, tints } from "../../theme";
import RecordPhoto from "../photos/RecordPhoto";
import Card from "../ui/Card";
import CentreScene from "../ui/CentreScene";
import BeneficiaryCounts from "./BeneficiaryCounts";

/** The centre's photo, or the illustration, above its counts by type. */
export default function CentreHeaderCard({ centre, counts, onSelectType }) {
  return (
    <Card style={styles.card}>
      <RecordPhoto
        photoKey={centre.photoKey}
        style={styles.picture}
        fallback={<CentreScene style={styles.picture} />}
      />
      <BeneficiaryCounts counts={counts} onSelectType={onSelectType} style={styles.counts} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  picture: { width: "100%", aspectRatio: 2.2, backgroundColor: tints.blue },
  counts: { paddingVertical: spacing.md },
});

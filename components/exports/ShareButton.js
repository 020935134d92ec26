import { useShareExport } from "../../hooks/useShareExport";
import Button from "../ui/Button";

export default function ShareButton({ label, exportFile, subject }) {
  const share = useShareExport(exportFile, subject);

  return (
    <Button
      variant="secondary"
      icon="share-outline"
      label={label}
      isCompact
      isLoading={share.isRunning}
      onPress={() => share.run()}
    />
  );
}

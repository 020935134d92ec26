import { t } from "../../i18n";
import EmptyState from "./EmptyState";

const PICTURE_BY_STATUS = {
  error: "warning",
  noResults: "magnifier",
  offline: "antenna",
  notPermitted: "lock",
  removed: "wastebasket",
};

/** The states that read the same on every screen; `status` is a key of PICTURE_BY_STATUS. */
export default function StatusState({ status, onRetry, ...emptyStateProps }) {
  return (
    <EmptyState
      picture={PICTURE_BY_STATUS[status]}
      title={t(`common.states.${status}.title`)}
      message={t(`common.states.${status}.message`)}
      actionLabel={onRetry && t("common.tryAgain")}
      onAction={onRetry}
      {...emptyStateProps}
    />
  );
}

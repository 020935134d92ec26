import { useNavigation } from "@react-navigation/native";

import { updateRecord } from "../../database/recordRepository";
import { getSubtreeIds, hasSiblingWithName } from "../../domain/regionTree";
import { useProfile } from "../../hooks/useSession";
import { useSheets } from "../../hooks/useSheets";
import { useSnackbar } from "../../hooks/useSnackbar";
import { useWorkspace } from "../../hooks/useWorkspace";
import { t } from "../../i18n";
import { formatRegionCounts } from "../../utils/adminText";
import RegionPickerSheet from "../centres/RegionPickerSheet";
import ConfirmationSheet from "../ui/ConfirmationSheet";
import IconButton from "../ui/IconButton";
import OptionSheet from "../ui/OptionSheet";
import RegionNameSheet from "./RegionNameSheet";

/** Renames, moves or deletes the region of `overview`. An administrator's own region can only be renamed. */
export default function RegionMenuButton({ overview: { region, tree, countsById } }) {
  const navigation = useNavigation();
  const profile = useProfile();
  const { database } = useWorkspace();
  const { openSheet } = useSheets();
  const { showSnackbar } = useSnackbar();
  const { id, name } = region;

  function showRefusal(title, message) {
    openSheet(ConfirmationSheet, {
      tone: "moderate",
      icon: "warning-outline",
      title,
      message,
      cancelLabel: t("common.close"),
    });
  }

  function confirmMove(parentId) {
    if (parentId === region.parentId) return;
    const names = { name, parentName: tree.regionsById[parentId].name };
    if (hasSiblingWithName(tree, { ...region, parentId })) {
      showRefusal(t("admin.regions.cannotMoveTitle", names), t("admin.regions.cannotMoveMessage", names));
      return;
    }
    openSheet(ConfirmationSheet, {
      tone: "information",
      icon: "git-branch-outline",
      title: t("admin.regions.moveTitle", names),
      message: t("admin.regions.moveMessage"),
      confirmLabel: t("admin.regions.move"),
      async onConfirm() {
        await updateRecord(database, "regions", id, { parentId });
        showSnackbar(t("admin.regions.moved"));
      },
    });
  }

  function chooseParent() {
    openSheet(RegionPickerSheet, {
      title: t("admin.regions.chooseParent", { name }),
      value: region.parentId,
      // A region inside its own subtree would form a cycle.
      excludedIds: [...getSubtreeIds(tree, id)],
      onSelect: confirmMove,
    });
  }

  function confirmDeletion() {
    if (Object.values(countsById[id]).some((count) => count > 0)) {
      const contents = formatRegionCounts(countsById[id]);
      showRefusal(t("admin.regions.notEmptyTitle", { name }), t("admin.regions.notEmptyMessage", { contents }));
      return;
    }
    openSheet(ConfirmationSheet, {
      title: t("admin.regions.deleteTitle", { name }),
      message: t("admin.regions.deleteMessage"),
      confirmLabel: t("common.delete"),
      async onConfirm() {
        await updateRecord(database, "regions", id, { deleted: true });
        showSnackbar(t("admin.regions.deleted"));
        navigation.goBack();
      },
    });
  }

  const openRename = () => openSheet(RegionNameSheet, { tree, region, parentId: region.parentId });

  if (id === profile.regionId) {
    return <IconButton icon="create-outline" label={t("admin.regions.rename")} onPress={openRename} />;
  }

  const handlers = { rename: openRename, move: chooseParent, delete: confirmDeletion };
  const options = [
    { value: "rename", label: t("admin.regions.rename"), icon: "create-outline" },
    { value: "move", label: t("admin.regions.move"), icon: "git-branch-outline" },
    { value: "delete", label: t("admin.regions.delete"), icon: "trash-outline", color: "severe" },
  ];

  return (
    <IconButton
      icon="ellipsis-horizontal"
      label={t("common.moreActions")}
      onPress={() => openSheet(OptionSheet, { title: name, options, onSelect: (action) => handlers[action]() })}
    />
  );
}

import { useRegionTree } from "../../hooks/useRegionTree";
import { useProfile } from "../../hooks/useSession";
import { t } from "../../i18n";
import QueryResult from "../ui/QueryResult";
import Sheet from "../ui/Sheet";
import RegionList from "./RegionList";

/**
 * Chooses a region, passes its id to `onSelect` and closes. An administrator sees her own region's subtree.
 * `allLabel` adds a first choice whose id is null; `excludedIds` is an array of regions to leave out.
 */
export default function RegionPickerSheet({ title, value = null, allLabel, excludedIds, onSelect, onClose }) {
  const treeQuery = useRegionTree();
  const { role, regionId } = useProfile();

  function selectRegion(id) {
    onClose();
    onSelect(id);
  }

  return (
    <Sheet isTall title={title ?? t("centres.regions.title")}>
      <QueryResult query={treeQuery} isInset>
        {(tree) => (
          <RegionList
            tree={tree}
            roots={role === "admin" && tree.regionsById[regionId] ? [tree.regionsById[regionId]] : tree.roots}
            value={value}
            allLabel={allLabel}
            excludedIds={excludedIds}
            onSelect={selectRegion}
          />
        )}
      </QueryResult>
    </Sheet>
  );
}

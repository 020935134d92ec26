import { useDispatch, useSelector } from "react-redux";

import { mergeFilters } from "../store/filtersSlice";

/** Returns `[filters, changeFilters]` of the list `listName`. A screen and its filter sheet share them. */
export function useFilters(listName, defaultFilters) {
  const dispatch = useDispatch();
  const chosenFilters = useSelector((state) => state.filters[listName]);
  return [{ ...defaultFilters, ...chosenFilters }, (filters) => dispatch(mergeFilters({ listName, filters }))];
}

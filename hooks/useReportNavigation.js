import { useNavigation } from "@react-navigation/native";

/**
 * Returns `openReportRoute(routeName, params)`, which opens a screen on the scope and month of `report` unless `params`
 * name others. It pushes, because a drill-down stacks the same route several times.
 */
export function useReportNavigation({ scope, month }) {
  const navigation = useNavigation();
  return (routeName, params) => navigation.push(routeName, { scope, month, ...params });
}

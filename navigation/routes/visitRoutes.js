import VisitDetailScreen from "../../screens/visits/VisitDetailScreen";
import VisitFormScreen from "../../screens/visits/VisitFormScreen";

export const visitRoutes = {
  VisitForm: VisitFormScreen,
  VisitDetail: VisitDetailScreen,
};

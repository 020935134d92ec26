import CentreDetailScreen from "../../screens/centres/CentreDetailScreen";
import CentreFormScreen from "../../screens/centres/CentreFormScreen";

export const centreRoutes = { CentreDetail: CentreDetailScreen, CentreForm: CentreFormScreen };

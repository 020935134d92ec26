import VaccineCardCopyScreen from "../../screens/vaccines/VaccineCardCopyScreen";
import VaccineDueListScreen from "../../screens/vaccines/VaccineDueListScreen";

export const entryRoutes = { VaccineCardCopy: VaccineCardCopyScreen, VaccineDueList: VaccineDueListScreen };

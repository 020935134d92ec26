import VaccineCardCopyScreen from "../../screens/vaccines/VaccineCardCopyScreen";

export const entryRoutes = { VaccineCardCopy: VaccineCardCopyScreen };

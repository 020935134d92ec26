import DailyRegisterScreen from "../../screens/dailyWork/DailyRegisterScreen";
import RationRoundScreen from "../../screens/dailyWork/RationRoundScreen";
import WeighingRoundScreen from "../../screens/dailyWork/WeighingRoundScreen";

export const dailyWorkRoutes = {
  DailyRegister: DailyRegisterScreen,
  RationRound: RationRoundScreen,
  WeighingRound: WeighingRoundScreen,
};

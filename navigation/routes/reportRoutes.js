import AreaReportScreen from "../../screens/reports/AreaReportScreen";
import CentreRankingScreen from "../../screens/reports/CentreRankingScreen";
import ReportAreasScreen from "../../screens/reports/ReportAreasScreen";
import ReportFigureScreen from "../../screens/reports/ReportFigureScreen";
import ReportTopicScreen from "../../screens/reports/ReportTopicScreen";

// Each route takes `{ scope, month }`. ReportTopic also takes `topic`, and ReportFigure `path`.
export const reportRoutes = {
  AreaReport: AreaReportScreen,
  CentreRanking: CentreRankingScreen,
  ReportAreas: ReportAreasScreen,
  ReportFigure: ReportFigureScreen,
  ReportTopic: ReportTopicScreen,
};

import DueInspectionsScreen from "../../screens/monitoring/DueInspectionsScreen";
import MonitoringFormScreen from "../../screens/monitoring/MonitoringFormScreen";
import MonitoringHistoryScreen from "../../screens/monitoring/MonitoringHistoryScreen";
import MonitoringResultScreen from "../../screens/monitoring/MonitoringResultScreen";
import TemplateDetailScreen from "../../screens/monitoring/TemplateDetailScreen";
import TemplateFormScreen from "../../screens/monitoring/TemplateFormScreen";
import TemplateListScreen from "../../screens/monitoring/TemplateListScreen";

export const monitoringRoutes = {
  MonitoringHistory: MonitoringHistoryScreen,
  MonitoringForm: MonitoringFormScreen,
  MonitoringResult: MonitoringResultScreen,
  DueInspections: DueInspectionsScreen,
  TemplateList: TemplateListScreen,
  TemplateDetail: TemplateDetailScreen,
  TemplateForm: TemplateFormScreen,
};

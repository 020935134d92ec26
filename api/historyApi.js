/** @returns {Promise<import("./schema").components["schemas"]["HistoryPage"]>} */
export async function requestHistoryPage(apiClient, { collection, recordId, cursor }) {
  const { data } = await apiClient.get("/history", { params: { collection, recordId, cursor } });
  return data;
}

import { NavigationContainer } from "@react-navigation/native";
import { act, renderHook, waitFor } from "@testing-library/react-native";

import { getDraft, saveDraft } from "../../database/draftRepository";
import { useLiveQuery } from "../../hooks/useLiveQuery";
import { ServicesContext } from "../../hooks/useServices";
import { WorkspaceContext } from "../../hooks/useWorkspace";
import { createFakeCrashReports } from "../support/fakeServices";
import { openTestDatabase } from "../support/testDatabase";

let database;

function renderQuery({ key = "visit", queryFunction = getDraft, userDatabase = database } = {}) {
  const services = { crashReports: createFakeCrashReports() };
  const workspace = { database: userDatabase };
  const wrapper = ({ children }) => (
    <ServicesContext value={services}>
      <WorkspaceContext value={workspace}>
        <NavigationContainer>{children}</NavigationContainer>
      </WorkspaceContext>
    </ServicesContext>
  );
  const renderedData = [];
  function useRecordedQuery() {
    const query = useLiveQuery(queryFunction, key, ["drafts"]);
    renderedData.push(query.data);
    return query;
  }
  return { ...renderHook(useRecordedQuery, { wrapper }), renderedData };
}

async function renderLoadedQuery(options) {
  const view = renderQuery(options);
  await act(async () => {});
  await waitFor(() => expect(view.result.current.isLoading).toBe(false));
  return view;
}

beforeEach(async () => {
  database = await openTestDatabase();
  await saveDraft(database, "visit", { findings: "Well", topics: ["diet"] });
});
afterEach(() => database.close());

test("runs again after a write to one of its tables", async () => {
  const { result } = await renderLoadedQuery();

  await act(() => saveDraft(database, "visit", { findings: "Fever" }));

  await waitFor(() => expect(result.current.data).toEqual({ findings: "Fever" }));
});

test("keeps the identity of the unchanged parts of its data", async () => {
  const { result } = await renderLoadedQuery();
  const { topics } = result.current.data;

  await act(() => saveDraft(database, "visit", { findings: "Fever", topics: ["diet"] }));

  await waitFor(() => expect(result.current.data.findings).toBe("Fever"));
  expect(result.current.data.topics).toBe(topics);
});

describe("the first render", () => {
  test("has the data of an earlier identical query", async () => {
    (await renderLoadedQuery()).unmount();

    const { renderedData } = await renderLoadedQuery();

    expect(renderedData[0]).toEqual({ findings: "Well", topics: ["diet"] });
  });

  test("has no data from before a write", async () => {
    (await renderLoadedQuery()).unmount();
    await saveDraft(database, "visit", { findings: "Fever" });

    const { renderedData } = await renderLoadedQuery();

    expect(renderedData[0]).toBeUndefined();
  });

  test("has no data of a run that overlapped a write", async () => {
    let runCount = 0;
    async function queryFunction(queryDatabase, key) {
      runCount += 1;
      if (runCount > 1) return new Promise(() => {});
      const draft = await getDraft(queryDatabase, key);
      await saveDraft(queryDatabase, key, { findings: "Fever" });
      return draft;
    }
    (await renderLoadedQuery({ queryFunction })).unmount();

    const { renderedData } = renderQuery({ queryFunction });

    expect(renderedData[0]).toBeUndefined();
  });

  test("has no data of other parameters", async () => {
    (await renderLoadedQuery()).unmount();

    const { renderedData } = await renderLoadedQuery({ key: "inspection" });

    expect(renderedData[0]).toBeUndefined();
  });

  test("has no data of another user's database", async () => {
    (await renderLoadedQuery()).unmount();

    const { renderedData } = await renderLoadedQuery({ userDatabase: await openTestDatabase() });

    expect(renderedData[0]).toBeUndefined();
  });
});

import type * as QuickActions from "expo-quick-actions";

import type * as AdapterModule from "@/device/quickActions";

const LOG_ACTION = { id: "logIncident", title: "Log now" };

function loadAdapter(initial?: QuickActions.Action) {
  const remove = jest.fn();
  const library = {
    initial,
    setItems: jest.fn(),
    addListener: jest.fn().mockReturnValue({ remove }),
  } satisfies Partial<typeof QuickActions>;
  jest.resetModules();
  jest.doMock("expo-quick-actions", () => library);
  const adapter =
    jest.requireActual<typeof AdapterModule>("@/device/quickActions").quickActionsAdapter;
  return { adapter, library, remove };
}

it("registers one action without a subtitle or parameters", async () => {
  const { adapter, library } = loadAdapter();

  await adapter.registerLogAction("Log now");

  expect(library.setItems).toHaveBeenCalledWith([{ ...LOG_ACTION, icon: expect.any(String) }]);
});

it("delivers the launch action once", () => {
  const { adapter } = loadAdapter(LOG_ACTION);
  const listener = jest.fn();

  adapter.subscribeToLogAction(listener);
  adapter.subscribeToLogAction(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

it.each([
  ["logIncident", 1],
  ["unknown", 0],
])("delivers the action %s %i times while running", (id, expectedCount) => {
  const { adapter, library } = loadAdapter();
  const listener = jest.fn();
  adapter.subscribeToLogAction(listener);

  library.addListener.mock.lastCall[0]({ ...LOG_ACTION, id });

  expect(listener).toHaveBeenCalledTimes(expectedCount);
});

it("removes its listener on unsubscribe", () => {
  const { adapter, remove } = loadAdapter();
  const unsubscribe = adapter.subscribeToLogAction(jest.fn());

  unsubscribe();

  expect(remove).toHaveBeenCalledTimes(1);
});

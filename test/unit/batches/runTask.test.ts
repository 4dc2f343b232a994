import { runTask } from "@/lib/batches";

/** Each batch blocks for 50 ms. */
function* createSlowTask() {
  const clock = jest.spyOn(performance, "now");
  for (const [index, fraction] of [0.25, 0.5, 0.75].entries()) {
    clock.mockReturnValue((index + 1) * 50);
    yield fraction;
  }
}

beforeEach(() => {
  jest.spyOn(performance, "now").mockReturnValue(0);
});

afterEach(() => {
  jest.restoreAllMocks();
});

it("lets timers run between the time slices of a task", async () => {
  const events = [];
  setTimeout(() => events.push("timer"), 0);

  await runTask(createSlowTask(), { onProgress: (fraction) => events.push(fraction) });

  expect(events).toEqual([0.25, "timer", 0.5, 0.75]);
});

it("stops a task when its signal aborts", async () => {
  const controller = new AbortController();

  const result = runTask(createSlowTask(), {
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });

  await expect(result).rejects.toMatchObject({ code: "cancelled" });
});

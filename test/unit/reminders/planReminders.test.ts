import { addDays, toDeviceDate } from "@/lib/dates/localDate";
import { planReminders } from "@/lib/reminders/planReminders";

import { listFiringTimes } from "../../support/reminders";

const TODAY = "2026-06-10";
const IOS_NOTIFICATION_LIMIT = 64;

const planAt = (currentTime, overrides = {}) =>
  planReminders(
    { isEnabled: true, time: "20:00", today: TODAY, isTodayLogged: false, ...overrides },
    toDeviceDate(TODAY, currentTime).getTime(),
  );

it("plans nothing when disabled", () => {
  expect(planAt("15:00", { isEnabled: false })).toEqual([]);
});

it("fires today when nothing is logged", () => {
  expect(listFiringTimes(planAt("15:00"), TODAY)).toEqual(["20:00"]);
});

it("skips a logged day", () => {
  expect(listFiringTimes(planAt("15:00", { isTodayLogged: true }), TODAY)).toEqual([]);
});

it.each([false, true])(
  "fires once on each of 60 days without a launch when isTodayLogged is %p",
  (isTodayLogged) => {
    const triggers = planAt("15:00", { isTodayLogged });

    const dailyTimes = Array.from({ length: 60 }, (_, index) =>
      listFiringTimes(triggers, addDays(TODAY, index + 1)),
    );

    expect(dailyTimes).toEqual(Array(60).fill(["20:00"]));
  },
);

it("uses only weekly triggers once today's time has passed", () => {
  const triggers = planAt("20:01", { isTodayLogged: true });

  expect(triggers.map(({ type }) => type)).toEqual(Array(7).fill("weekly"));
});

it("stays below the iOS limit on pending notifications", () => {
  expect(planAt("15:00", { isTodayLogged: true }).length).toBeLessThan(IOS_NOTIFICATION_LIMIT);
});

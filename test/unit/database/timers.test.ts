import { createTestRepositories, insertIndividual } from "../../fixtures";

let repositories;
let individualId;

beforeEach(async () => {
  repositories = await createTestRepositories();
  individualId = (await insertIndividual(repositories)).id;
});

it("keeps the first start when a timer is started twice", async () => {
  const timer = { individualId, startAt: Date.now(), utcOffsetMin: -300 };
  await repositories.timers.startTimer(timer);

  await repositories.timers.startTimer({ ...timer, startAt: timer.startAt + 1000 });

  expect(await repositories.timers.getTimer(individualId)).toEqual(timer);
});

it("deletes only the timer of the given individual", async () => {
  const otherTimer = {
    individualId: (await insertIndividual(repositories)).id,
    startAt: 1000,
    utcOffsetMin: 0,
  };
  await repositories.timers.startTimer(otherTimer);
  await repositories.timers.startTimer({ ...otherTimer, individualId });

  await repositories.timers.deleteTimer(individualId);

  expect(await repositories.timers.getTimer(individualId)).toBeNull();
  expect(await repositories.timers.getTimer(otherTimer.individualId)).toEqual(otherTimer);
});

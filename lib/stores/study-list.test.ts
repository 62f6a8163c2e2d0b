import { loadUserData } from "./load-user-data";
import { userStorage } from "./storage";
import { addToStudyList, putStudyItem, removeFromStudyList, useStudyList } from "./study-list";

const itemOf = (verbId: string) => useStudyList.getState().items.get(verbId);

beforeEach(loadUserData);

test("additions and removals survive a restart", async () => {
  ["a", "b", "c"].forEach(addToStudyList);
  removeFromStudyList("b");
  await userStorage.flush();
  useStudyList.setState({ items: new Map() });
  await loadUserData();
  expect([...useStudyList.getState().items.keys()]).toEqual(["a", "c"]);
});

test("adding a listed verb keeps its schedule, and adding a removed one starts it as new", () => {
  addToStudyList("a");
  putStudyItem({ ...itemOf("a")!, state: "review", reps: 3 });
  addToStudyList("a");
  expect(removeFromStudyList("a")).toMatchObject({ state: "review", reps: 3 });
  addToStudyList("a");
  expect(itemOf("a")).toMatchObject({ state: "new", reps: 0 });
});

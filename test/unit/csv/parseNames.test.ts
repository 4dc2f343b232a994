import { parseRecords, parseText } from "./support";

const TABLE = "Date,Severity,Behaviour\n2026-06-03,Mild,Crying";

const listNames = ({ rows }) => rows.map(({ individualName }) => individualName);

it.each([
  ["First name", "Last name"],
  ["Student", "Surname"],
  ["Forename", "Family name"],
])("joins the %j and %j columns", (firstHeader, lastHeader) => {
  const result = parseRecords([
    { [lastHeader]: "Smith", [firstHeader]: "Maya" },
    { [lastHeader]: "Jones", [firstHeader]: "Maya" },
  ]);

  expect(listNames(result)).toEqual(["Maya Smith", "Maya Jones"]);
});

it.each(["Student: ", "Name:,"])("names the rows of each section that starts with %j", (label) => {
  const result = parseText(`${label}Maya\n${TABLE}\n\n${label}Tom\n${TABLE}`);

  expect(result).toMatchObject({
    rows: [{ individualName: "Maya" }, { individualName: "Tom" }],
    errors: [],
  });
});

it("names nobody when the file has one section", () => {
  expect(listNames(parseText(`Student: Maya\n${TABLE}`))).toEqual([""]);
});

import { Contact, type ContactField } from "expo-contacts";

import { contactsAdapter } from "@/device/contacts";

jest.mock("expo-contacts", () => ({
  ...jest.requireActual("../../node_modules/expo-contacts/src/types/Contact.props"),
  Contact: Object.assign(jest.fn(), { getAllDetails: jest.fn(), presentAccessPicker: jest.fn() }),
}));

const getAllDetails = jest.mocked(Contact.getAllDetails<[ContactField.FULL_NAME]>);
const page = { offset: 50, limit: 25 };

beforeEach(() => {
  getAllDetails.mockResolvedValue([]);
});

it("requests one sorted page of names, without a filter for blank search text", async () => {
  await contactsAdapter.listContacts(" ", page);

  expect(getAllDetails).toHaveBeenLastCalledWith(["fullName"], { ...page, sortOrder: "givenName" });
});

it("filters by the trimmed search text", async () => {
  await contactsAdapter.listContacts("Maya ", page);

  expect(getAllDetails.mock.lastCall?.[1]).toMatchObject({ name: "Maya" });
});

it.each([
  [" Maya Lee ", "Maya Lee"],
  [null, ""],
])("maps the full name %p to %p", async (fullName, name) => {
  getAllDetails.mockResolvedValue([{ id: "7", fullName }]);

  expect(await contactsAdapter.listContacts("", page)).toEqual([{ id: "7", name }]);
});

it("returns the photo of the requested contact", async () => {
  jest
    .mocked(Contact)
    .mockImplementation((id) => ({ getImage: async () => `file:///${id}.png` }) as Contact);

  expect(await contactsAdapter.getPhotoUri("7")).toBe("file:///7.png");
});

it("presents the limited-access picker", async () => {
  await contactsAdapter.presentAccessPicker();

  expect(Contact.presentAccessPicker).toHaveBeenCalledTimes(1);
});

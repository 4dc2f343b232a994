import type { DeviceContact } from "@/types/adapters/contacts";

const CONTACT_COUNT = 5000;

const GIVEN_NAMES = `Aaliyah Aarav Abigail Adam Aisha Amara Aoife Aroha Arthur Bella Ben Bongani
  Caleb Chloe Cian Daisy Daniel Dev Eleanor Eli Emma Ethan Fatima Finn Freya George Grace Hana Harry
  Hugo Imogen Isaac Isla Jack Jasmine José Kai Kavya Kiri Layla Leo Liam Lucy Mateo Mei Mia Mohammed
  Naledi Niamh Noah Olivia Omar Oscar Poppy Priya Quinn Rohan Rosa Ruby Sam Sofia Tariq Thandi Tom
  Uma Victor Willow Xavier Yusuf Zara Zoë`.split(/\s+/);

const FAMILY_NAMES = `Adams Ahmed Ali Allen Baker Bell Botha Brown Byrne Campbell Carter Chen Clark
  Cohen Cooper Das Davies Dlamini Doyle Edwards Evans Fischer Fraser García Gill Green Gupta Hall
  Harris Hughes Ito Iyer Jackson Jones Kaur Kelly Khan Kim King Lee Lewis Martin Mitchell Moore
  Murphy Naidoo Ngata Nguyen Nowak O'Brien Okafor Parker Patel Reddy Roberts Rossi Roy Scott Shah
  Silva Singh Smith Taylor Thomas Tremblay Walker Walsh Wilson Wong Young`.split(/\s+/);

const FULL_NAMES = GIVEN_NAMES.flatMap((givenName) =>
  FAMILY_NAMES.map((familyName) => `${givenName} ${familyName}`),
);

/** Sorted by name, with the nameless contacts last. Each ID is the contact's index. */
export const SAMPLE_CONTACTS: DeviceContact[] = Array.from(
  { length: CONTACT_COUNT },
  (_, index) => ({
    id: String(index),
    name: FULL_NAMES[index] ?? "",
  }),
);

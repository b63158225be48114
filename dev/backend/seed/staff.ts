import { DEV_ACCOUNTS, DEV_DIVISION_NAME } from "../../accounts";
import { SAMBALPUR_FOREST, SAMBALPUR_OUTSKIRTS } from "../places";
import type { SeedAccount } from "./accounts";

const GIVEN_NAMES = [
  "Ajay",
  "Basanti",
  "Chitta",
  "Gita",
  "Hemant",
  "Jyoti",
  "Kailash",
  "Nirmala",
  "Tapan",
  "Usha",
  "Fakir",
];
const FAMILY_NAMES = ["Barik", "Das", "Jena", "Mishra", "Nayak", "Panda", "Patra", "Rout", "Swain"];

function buildAccount(name: string, role: SeedAccount["role"], divisionName: string) {
  const email = `${name.replace(/(?<=^.)\S* /, ".").toLowerCase()}@forest.example`;
  return { name, email, role, divisionName };
}

function buildAuthor(name: string, divisionName: string, lat: number, lng: number) {
  return { ...buildAccount(name, "field", divisionName), beat: { lat, lng } };
}

/** Field staff who file the seeded reports, besides the field test login. */
export const EXTRA_AUTHORS = [
  buildAuthor("Mamata Sahu", DEV_DIVISION_NAME, SAMBALPUR_FOREST.lat, SAMBALPUR_FOREST.lng),
  buildAuthor("Rabi Majhi", DEV_DIVISION_NAME, 21.2, 84.25),
  buildAuthor("Deepak Munda", "Sundargarh", 21.85, 85.0),
  buildAuthor("Prakash Behera", "Angul", 20.7, 84.9),
  buildAuthor("Laxmi Kanhar", "Kandhamal", 20.25, 84.1),
  buildAuthor("Sanjay Hembram", "Mayurbhanj", 21.85, 86.35),
  buildAuthor("Kamala Gadaba", "Koraput", 18.75, 82.6),
  buildAuthor("Niranjan Bag", "Kalahandi", 19.75, 83.1),
];

export const FIELD_LOGIN_AUTHOR = { ...DEV_ACCOUNTS.field, beat: SAMBALPUR_OUTSKIRTS };

/** Returns a staff list with one supervisor and two field officials for each division. */
export function buildStaffCsv(divisionNames: string[]): string {
  const roles = ["supervisor", "field", "field"] as const;
  const rows = divisionNames
    .flatMap((divisionName) => roles.map((role) => ({ role, divisionName })))
    .map(({ role, divisionName }, index) => {
      // The list lengths are coprime, so no name repeats within 99 rows.
      const name = `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${FAMILY_NAMES[index % FAMILY_NAMES.length]}`;
      return [name, buildAccount(name, role, divisionName).email, role, divisionName].join(",");
    });
  return ["name,email,role,division", ...rows].join("\n");
}

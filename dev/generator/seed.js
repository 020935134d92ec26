import { getToday } from "../../domain/calendar";
import { generateState } from "./state";

const SMALL_CENTRE = { beneficiaryCount: 22, monthCount: 6 };

// `logins` are keys of accounts.json; a centre without any gets a worker who cannot sign in.
// `history` holds the options of generateCentreRecords; a centre without it has no records.
const DISTRICTS = [
  {
    name: "Sitapur",
    adminLogin: "admin",
    projects: [
      {
        name: "Khairabad",
        sectors: [
          {
            name: "Rampur",
            supervisorLogin: "supervisor",
            centres: [
              {
                code: "09157010214",
                name: "Rampur 2",
                availableFacilities: ["water", "toilet", "electricity", "kitchen", "playArea"],
                rooms: 2,
                buildingCondition: "good",
                logins: ["worker", "coworker"],
                history: {
                  beneficiaryCount: 84,
                  monthCount: 12,
                  severeChildCount: 2,
                  quality: 0.95,
                  isInspectedThisMonth: true,
                },
              },
              {
                code: "09157010213",
                name: "Rampur 1",
                availableFacilities: ["water", "toilet", "electricity", "kitchen", "playArea", "solar", "smartTv"],
                rooms: 3,
                buildingCondition: "good",
                logins: ["otherWorker"],
                history: { ...SMALL_CENTRE, quality: 0.98, isInspectedThisMonth: true },
              },
              {
                code: "09157010215",
                name: "Devipur",
                availableFacilities: ["water"],
                rooms: 1,
                buildingCondition: "poor",
                daysSinceSync: 12,
                history: { ...SMALL_CENTRE, severeChildCount: 1, quality: 0.6 },
              },
              {
                code: "09157010216",
                name: "किशनपुर",
                availableFacilities: ["water", "toilet", "kitchen"],
                buildingCondition: "fair",
                history: { ...SMALL_CENTRE, quality: 0.8 },
              },
              {
                code: "09157010217",
                name: "Naya Purwa",
                availableFacilities: [],
                rooms: 0,
                buildingCondition: null,
                lat: null,
                lng: null,
                daysSinceSync: null,
                logins: ["newWorker"],
              },
            ],
          },
          {
            name: "Sonari",
            centres: [
              { code: "09157010301", name: "Sonari 1", history: { ...SMALL_CENTRE, isInspectedThisMonth: true } },
              {
                code: "09157010302",
                name: "Sonari 2",
                history: { ...SMALL_CENTRE, severeChildCount: 2, quality: 0.7 },
              },
              { code: "09157010303", name: "Bhagwanpur", history: { ...SMALL_CENTRE, quality: 0.85 } },
            ],
          },
        ],
      },
    ],
  },
  {
    name: "Hardoi",
    adminLogin: "otherAdmin",
    projects: [
      {
        name: "Sandila",
        sectors: [
          { name: "Begumganj", centres: [{ code: "09155020101", name: "Begumganj 1", history: SMALL_CENTRE }] },
        ],
      },
    ],
  },
];

/**
 * Yields the development seed as record sets (`{ <collection>: [record] }`), parents first.
 * A user record also carries its `password`, which is null for staff who cannot sign in.
 */
export function generateSeed({ today = getToday() } = {}) {
  return generateState({ today, districts: DISTRICTS });
}

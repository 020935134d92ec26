import configureApp from "../../app.config";
import { expo } from "../../app.json";
import { build } from "../../eas.json";

const SERVER_URL = "https://bagiya.example.org";
const FIREBASE_PLUGINS = ["@react-native-firebase/app", "@react-native-firebase/crashlytics"];

function getConfig(environment) {
  jest.replaceProperty(process, "env", environment);
  return configureApp({ config: expo });
}

afterEach(() => jest.restoreAllMocks());

test.each([undefined, "", "http://bagiya.example.org", "bagiya.example.org"])(
  "a release build refuses the server address %p",
  (apiUrl) => {
    expect(() => getConfig({ BAGIYA_API_URL: apiUrl })).toThrow("BAGIYA_API_URL must be an https:// address");
  },
);

test("a release build embeds an HTTPS server address", () => {
  expect(getConfig({ BAGIYA_API_URL: SERVER_URL }).extra.apiUrl).toBe(SERVER_URL);
});

test("the development profile builds without a server address from the operator", () => {
  expect(() => getConfig(build.development.env)).not.toThrow();
});

test("a build without Firebase files has no Firebase plugin", () => {
  expect(getConfig({ BAGIYA_API_URL: SERVER_URL }).plugins).toEqual(expect.not.arrayContaining(FIREBASE_PLUGINS));
});

test("a build with a Firebase file has the Firebase plugins", () => {
  const { plugins } = getConfig({ BAGIYA_API_URL: SERVER_URL, GOOGLE_SERVICES_JSON: "./google-services.json" });

  expect(plugins).toEqual(expect.arrayContaining(FIREBASE_PLUGINS));
});

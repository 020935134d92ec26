export const consoleCrashReports = { report: (error) => console.error("Crash report:", error), setUser() {} };

/** Sets the time zone until the end of the test. See TimeZoneEnvironment.js. */
declare function setTimeZone(timeZone: string): void;

const { TestEnvironment } = require("jest-environment-node");

const DEFAULT_TIME_ZONE = "Europe/London";

// Tests receive a copy of process.env, so only code outside their sandbox can change TZ.
function setProcessTimeZone(timeZone) {
  process.env.TZ = timeZone;
}

module.exports = class TimeZoneEnvironment extends TestEnvironment {
  async setup() {
    await super.setup();
    setProcessTimeZone(DEFAULT_TIME_ZONE);
    this.global.setProcessTimeZone = setProcessTimeZone;
  }

  handleTestEvent(event) {
    if (event.name === "test_done") {
      setProcessTimeZone(DEFAULT_TIME_ZONE);
    }
  }
};

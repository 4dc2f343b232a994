import "./frame.css";

import { Montserrat_400Regular } from "@expo-google-fonts/montserrat/400Regular";
import { Montserrat_600SemiBold } from "@expo-google-fonts/montserrat/600SemiBold";
import { useFonts } from "expo-font";
import { type ReactElement, useEffect, useRef, useState } from "react";
import { useColorScheme } from "react-native";

import { DeviceSwitches, PermissionSwitches } from "./DeviceSwitches";
import { MailList } from "./MailList";
import { ReminderList } from "./ReminderList";
import type { Scenario } from "../simulator/previewOptions";
import { createThemeVariables } from "../views/createThemeVariables";

// The app in the iframe applies the URL parameters. The extra one makes its URL differ from this
// page's, because a browser can refuse to nest a page in itself.
const INITIAL_APP_URL = `/?framed&${location.search.slice(1)}`;

/** The app in a phone-sized iframe, beside the panel that controls the simulated device. */
export function PhoneFrame(): ReactElement {
  useFonts({ Montserrat_400Regular, Montserrat_600SemiBold });
  const isDark = useColorScheme() === "dark";
  const iframeRef = useRef<HTMLIFrameElement>(null);
  const [isInBackground, setIsInBackground] = useState(false);

  useEffect(() => history.replaceState(null, "", location.pathname), []);

  function getAppWindow(): Window {
    return iframeRef.current!.contentWindow!;
  }

  function loadScenario(scenario: Scenario): void {
    setIsInBackground(false);
    getAppWindow().location.replace(`/?scenario=${scenario}`);
  }

  function suspendApp(): void {
    setIsInBackground(true);
    getAppWindow().previewControls.setLifecycleState("background");
  }

  function resumeApp(): void {
    if (isInBackground) {
      setIsInBackground(false);
      getAppWindow().previewControls.setLifecycleState("active");
    }
    getAppWindow().focus();
  }

  function triggerLogAction(): void {
    resumeApp();
    getAppWindow().previewControls.triggerLogAction();
  }

  function tapReminder(reminderId: string): void {
    resumeApp();
    getAppWindow().previewControls.tapReminder({ reminderId, deliveredAt: Date.now() });
  }

  return (
    <main className="preview" style={createThemeVariables(isDark)}>
      <div className="phone">
        <iframe ref={iframeRef} title="Ebbnote" src={INITIAL_APP_URL} inert={isInBackground} />
        {isInBackground && (
          <div className="phone-cover">
            <p>Ebbnote is in the background.</p>
            <button onClick={resumeApp}>Return to Ebbnote</button>
          </div>
        )}
      </div>
      <div className="panel">
        <header>
          <h1>Ebbnote preview</h1>
          <p>Escape closes a sheet. Shared files arrive as downloads.</p>
        </header>
        <section>
          <h2>Replace all data</h2>
          <div className="panel-buttons">
            <button onClick={() => loadScenario("sample")}>Sample data</button>
            <button onClick={() => loadScenario("large")}>10,000 incidents</button>
            <button onClick={() => loadScenario("empty")}>Reset</button>
          </div>
        </section>
        <section>
          <h2>Phone</h2>
          <DeviceSwitches />
          <div className="panel-buttons">
            <button onClick={suspendApp} disabled={isInBackground}>
              Send to background
            </button>
            <button onClick={triggerLogAction}>App icon shortcut</button>
          </div>
        </section>
        <section>
          <h2>Deny permissions</h2>
          <PermissionSwitches />
        </section>
        <section>
          <h2>Scheduled reminders</h2>
          <ReminderList onTap={tapReminder} />
        </section>
        <section>
          <h2>Composed mail</h2>
          <MailList />
        </section>
      </div>
    </main>
  );
}

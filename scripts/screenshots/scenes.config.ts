import { fillField, pickFile, pressControl, swipeRow, type Scene } from "./steps";

export const SCENE_TIME = "2025-03-19T09:41:00-04:00";

const EMPTY_BACKUP = JSON.stringify({
  format: "pipwell-backup",
  version: 1,
  preferences: { primaryUnit: "F", weightUnit: "g", notifyTime: "08:00" },
  incubations: [],
});

const openForm = pressControl("New incubation");
const openPicker = pressControl("Choose a bird");
const openCatalog = pressControl("Catalog tab");
const openArchive = pressControl("Archive tab");
const openSettings = pressControl("Settings tab");
const openAbout = pressControl("About and sources");
const openMenu = pressControl("More actions");
const openMarans = pressControl("Marans");
const openChicken = pressControl(/^Chicken, /);
const openLongRun = pressControl("Run 9999");
const openExtras = pressControl("More about this species");
const addCandling = pressControl("Add candling");
const addWeight = pressControl("Add weight");
const saveForm = pressControl(/^Save$/);
const buyUpgrade = pressControl("Buy for");

export const SCENES: Record<string, Scene> = {
  "home-empty": { scenario: "empty" },
  "home-busy": { scenario: "busy-season" },
  "home-reminders-off": { scenario: "busy-season", outcomes: { permission: "denied" } },
  "home-every-phase": { scenario: "every-phase" },
  "home-long-names": { scenario: "long-names", outcomes: { permission: "denied" } },

  "form-empty": { scenario: "empty", steps: [openForm] },
  "form-no-bird": { scenario: "empty", steps: [openForm, saveForm] },
  "form-picker": { scenario: "busy-season", steps: [openForm, openPicker] },
  "form-errors": {
    scenario: "busy-season",
    steps: [
      openForm,
      openPicker,
      pressControl("Ameraucana"),
      fillField("Pipping", "17"),
      fillField("Incubating humidity", "30"),
    ],
  },
  "form-planned-care": {
    scenario: "empty",
    steps: [
      openForm,
      openPicker,
      pressControl(/^Duck, /),
      pressControl("Hatch date"),
      fillField("Hatch date picker", "2025-04-23"),
      pressControl("Hatch date"),
      pressControl("Turning reminders"),
      pressControl("Cool and mist"),
    ],
  },
  "form-edit-long-names": { scenario: "long-names", steps: [openLongRun, pressControl("Edit")] },
  "form-clone-picker": { scenario: "busy-season", steps: [openForm, pressControl("Clone from")] },
  "form-discard": { scenario: "empty", steps: [openForm, pressControl("Broody bird"), pressControl("Cancel")] },
  "form-write-failure": {
    scenario: "empty",
    outcomes: { database: "failsToWrite" },
    steps: [openForm, openPicker, openChicken, saveForm],
  },

  "detail-lockdown-day": { scenario: "busy-season", steps: [openMarans] },
  "detail-broody": { scenario: "busy-season", outcomes: { permission: "denied" }, steps: [pressControl("Henrietta")] },
  "detail-shared-incubator": { scenario: "quail-trays", steps: [pressControl("Run 5")] },
  "detail-count-error": {
    scenario: "first-hatch",
    steps: [pressControl("My incubator"), fillField("Hatched count", "4"), fillField("Fertile count", "13")],
  },
  "detail-long-names": { scenario: "long-names", steps: [openLongRun] },
  "detail-menu": { scenario: "busy-season", steps: [openMarans, openMenu] },
  "detail-delete": { scenario: "busy-season", steps: [openMarans, openMenu, pressControl("Delete")] },
  "phase-not-started": { scenario: "every-phase", steps: [pressControl("Tray 1 ·")] },
  "phase-set-day": { scenario: "every-phase", steps: [pressControl("Tray 2")] },
  "phase-turning": { scenario: "every-phase", steps: [pressControl("Tray 3")] },
  "phase-candle-day": { scenario: "every-phase", steps: [pressControl("Tray 4")] },
  "phase-lockdown": { scenario: "every-phase", steps: [pressControl("Tray 6")] },
  "phase-pipping": { scenario: "every-phase", steps: [pressControl("Tray 7")] },
  "phase-hatch-day": { scenario: "every-phase", steps: [pressControl("Tray 8")] },
  "phase-late": { scenario: "every-phase", steps: [pressControl("Tray 9")] },
  "phase-ready-to-archive": { scenario: "every-phase", steps: [pressControl("Tray 10")] },

  "candling-early": {
    scenario: "first-hatch",
    steps: [pressControl("My incubator"), addCandling, fillField("Clear count", "2"), fillField("Stopped count", "1")],
  },
  "candling-middle-dark-shell": { scenario: "busy-season", steps: [openMarans, pressControl("9 still developing")] },
  "candling-late": {
    scenario: "every-phase",
    steps: [pressControl("Tray 5"), addCandling, fillField("Clear count", "13")],
  },
  "log-list": { scenario: "busy-season", steps: [openMarans, pressControl("See all")] },
  "log-note": { scenario: "busy-season", steps: [openMarans, pressControl("Power was off")] },
  "log-weighing": {
    scenario: "parrot-egg",
    steps: [pressControl("Amazon"), addWeight, fillField("Total weight", "23,3")],
  },
  "weight-on-track": { scenario: "parrot-egg", steps: [pressControl("Amazon"), pressControl("Weight loss")] },
  "weight-too-early": {
    scenario: "busy-season",
    steps: [pressControl("Emu"), addWeight, fillField("Total weight", "2240"), saveForm, pressControl("Weight loss")],
  },
  "weight-too-fast": {
    scenario: "parrot-egg",
    steps: [
      pressControl("Amazon"),
      addWeight,
      fillField("Total weight", "20.5"),
      saveForm,
      pressControl("Weight loss"),
    ],
  },
  "weight-missing-egg-count": { scenario: "empty", steps: [openForm, openPicker, openChicken, saveForm, addWeight] },
  "finish-form": {
    scenario: "every-phase",
    steps: [pressControl("Finish and archive?"), pressControl("Add the day they hatched")],
  },
  "finish-result": { scenario: "busy-season", steps: [openArchive, pressControl("Run 11")] },

  "calendar-busy": { scenario: "busy-season", steps: [pressControl("Calendar")] },
  "calendar-quail-trays": { scenario: "quail-trays", steps: [pressControl("Calendar"), pressControl("March 24")] },
  "calendar-long-names": { scenario: "long-names", steps: [pressControl("Calendar")] },
  "calendar-nothing-due": { scenario: "parrot-egg", steps: [pressControl("Calendar"), pressControl("Next month")] },

  "catalog-list": { scenario: "busy-season", steps: [openCatalog] },
  "catalog-search": { scenario: "empty", steps: [openCatalog, fillField("Search breeds and species", "conure")] },
  "catalog-no-results": {
    scenario: "empty",
    steps: [openCatalog, pressControl(/^Quail$/), fillField("Search breeds and species", "dodo")],
  },
  "variety-unavailable": { scenario: "empty", steps: [openCatalog, pressControl("Coturnix Quail"), openExtras] },
  "variety-found": {
    scenario: "empty",
    outcomes: { speciesExtra: "found" },
    steps: [openCatalog, openChicken, openExtras],
  },
  "variety-long-name": {
    scenario: "long-names",
    outcomes: { speciesExtra: "timeout" },
    steps: [openCatalog, pressControl("Cockatoo"), openExtras],
  },
  "variety-sources": { scenario: "empty", steps: [openCatalog, openChicken, pressControl("Sources")] },

  "archive-empty": { scenario: "empty", steps: [openArchive] },
  "archive-runs": { scenario: "busy-season", steps: [openArchive] },
  "archive-swipe": { scenario: "busy-season", steps: [openArchive, swipeRow("Run 30")] },
  "archive-birds": { scenario: "busy-season", steps: [openArchive, pressControl("Birds")] },
  "archive-sources": { scenario: "busy-season", steps: [openArchive, pressControl("Sources")] },
  "archive-no-results": {
    scenario: "busy-season",
    steps: [openArchive, pressControl("Search"), fillField("Search finished runs", "swan")],
  },
  "archive-long-names": { scenario: "long-names", steps: [openArchive] },
  "archive-large": { scenario: "large-archive", steps: [openArchive, pressControl("Earlier runs")] },

  "settings-list": { scenario: "busy-season", steps: [openSettings] },
  "settings-about": { scenario: "empty", steps: [openSettings, openAbout] },
  "settings-licences": {
    scenario: "empty",
    steps: [openSettings, openAbout, pressControl("licences"), pressControl("action-sheet")],
  },
  "restore-confirmation": { scenario: "empty", steps: [pickFile("Restore from a backup", EMPTY_BACKUP)] },
  "restore-truncated": { scenario: "empty", steps: [pickFile("Restore from a backup", EMPTY_BACKUP.slice(0, 60))] },

  "upgrade-offer": { scenario: "first-hatch", steps: [openForm] },
  "upgrade-loading": { scenario: "first-hatch", outcomes: { store: "unresponsive" }, steps: [openForm] },
  "upgrade-unreachable": { scenario: "first-hatch", outcomes: { store: "unreachable" }, steps: [openForm] },
  "upgrade-buying": { scenario: "first-hatch", outcomes: { purchase: "unresponsive" }, steps: [openForm, buyUpgrade] },
  "upgrade-pending": { scenario: "first-hatch", outcomes: { purchase: "pending" }, steps: [openForm, buyUpgrade] },
  "upgrade-failed": { scenario: "first-hatch", outcomes: { purchase: "fails" }, steps: [openForm, buyUpgrade] },
  "upgrade-nothing-to-restore": { scenario: "first-hatch", steps: [openForm, pressControl("Restore purchases")] },
  "upgrade-unlocked": { scenario: "busy-season", steps: [openSettings, pressControl("Unlimited incubations")] },

  "error-open": { scenario: "empty", outcomes: { database: "failsToOpen" } },
  "error-newer-version": { scenario: "empty", outcomes: { database: "newerVersion" } },
  "error-read": { scenario: "empty", outcomes: { database: "failsToRead" } },
  "error-render": { scenario: "busy-season", outcomes: { database: "corruptRows" }, steps: [openMarans] },
};

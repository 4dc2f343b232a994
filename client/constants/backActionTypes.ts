/** The navigation actions of the header button, Android Back and the iOS swipe. */
export const BACK_ACTION_TYPES = ["GO_BACK", "POP"];

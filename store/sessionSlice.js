import { createSlice } from "@reduxjs/toolkit";

// Mirrors the session manager's state.
export const sessionSlice = createSlice({
  name: "session",
  initialState: { status: "loading", profile: null },
  reducers: { replaceSessionState: (state, action) => action.payload },
});

export const { replaceSessionState } = sessionSlice.actions;

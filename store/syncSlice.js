import { createSlice } from "@reduxjs/toolkit";

// Mirrors the state of the signed-in user's sync engine.
export const syncSlice = createSlice({
  name: "sync",
  initialState: {},
  reducers: { replaceSyncState: (state, action) => action.payload },
});

export const { replaceSyncState } = syncSlice.actions;

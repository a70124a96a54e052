import { create } from 'zustand';

/** A page picker outlives the form that opened it when the app locks in the meantime. */
export const usePickerStore = create(() => ({
  isPicking: false,
  isEncrypting: false,
  finishedPickCount: 0,
}));

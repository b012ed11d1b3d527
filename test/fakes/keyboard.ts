import library from 'react-native-keyboard-controller/jest';
import { create } from 'zustand';

const useKeyboardState = create(() => ({ isVisible: false, height: 0 }));

/** With no height, it closes. */
export const setKeyboard = (height = 0) =>
  useKeyboardState.setState({ isVisible: height > 0, height });

export const keyboardController = { ...library, useKeyboardState };

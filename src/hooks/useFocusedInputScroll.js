import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { Keyboard, TextInput } from "react-native";

// Leaves room for the field's hint or error.
const MARGIN_BELOW_INPUT = 56;

/**
 * Returns props for a ScrollView inside a KeyboardAvoidingView, which shrinks the ScrollView but
 * does not scroll it. They bring the focused input into view once the keyboard is open.
 */
export function useFocusedInputScroll() {
  const scrollViewRef = useRef(null);
  const innerViewRef = useRef(null);
  const viewportHeightRef = useRef(0);

  useFocusEffect(
    useCallback(() => {
      const subscription = Keyboard.addListener("keyboardDidShow", () => {
        TextInput.State.currentlyFocusedInput()?.measureLayout(
          innerViewRef.current,
          (x, y, width, height) => {
            const offset = y + height + MARGIN_BELOW_INPUT - viewportHeightRef.current;
            if (offset > 0) scrollViewRef.current.scrollTo({ y: offset });
          },
        );
      });
      return () => subscription.remove();
    }, []),
  );

  return {
    ref: scrollViewRef,
    innerViewRef,
    onLayout(event) {
      viewportHeightRef.current = event.nativeEvent.layout.height;
    },
  };
}

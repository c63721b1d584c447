import { useNavigation } from "@react-navigation/native";

/** Returns a function that closes this screen, unless the user already left it during a request. */
export function useCloseScreen() {
  const navigation = useNavigation();
  return function closeScreen() {
    if (navigation.isFocused()) navigation.goBack();
  };
}

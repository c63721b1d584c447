import { useTranslation } from "react-i18next";
import { useTheme } from "../hooks/useTheme.js";

export function useStackOptions() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return {
    headerStyle: { backgroundColor: colors.page },
    headerShadowVisible: false,
    headerTintColor: colors.text,
    headerTitleAlign: "center",
    headerTitleStyle: { fontSize: 17, fontWeight: "700" },
    headerBackButtonDisplayMode: "minimal",
    headerBackTitle: t("common.back"),
  };
}

import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { MapIcon, MapPinIcon, SettingsIcon, UsersIcon } from "../components/icons.js";
import { useExternalNavigation } from "../hooks/useExternalNavigation.js";
import { useSosSenders } from "../hooks/useMembers.js";
import { useTheme } from "../hooks/useTheme.js";
import CircleScreen from "../screens/circle/CircleScreen.js";
import MapScreen from "../screens/map/MapScreen.js";
import PlacesScreen from "../screens/places/PlacesScreen.js";
import SettingsScreen from "../screens/settings/SettingsScreen.js";
import { TAB_BAR_HEIGHT, radius, spacing } from "../theme/layout.js";
import { joinDetails } from "../utils/joinDetails.js";

const { Navigator, Screen } = createBottomTabNavigator();

const ICONS_BY_ROUTE = {
  Map: MapIcon,
  Circle: UsersIcon,
  Places: MapPinIcon,
  Settings: SettingsIcon,
};

function TabBarIcon({ icon: Icon, focused, color }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.iconPill, focused && { backgroundColor: colors.accentTint }]}>
      <Icon size={22} color={color} />
    </View>
  );
}

export default function HomeTabs() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasSosSender = useSosSenders().length > 0;
  useExternalNavigation();

  const sosBadgeOptions = hasSosSender && {
    tabBarBadge: "!",
    tabBarBadgeStyle: [styles.badge, { backgroundColor: colors.sosFill, color: colors.onFill }],
    tabBarAccessibilityLabel: joinDetails(t("map.title"), t("sos.title")),
  };

  const getTabOptions = ({ route }) => ({
    headerShown: false,
    tabBarAllowFontScaling: false,
    tabBarInactiveTintColor: colors.secondaryText,
    tabBarLabelPosition: "below-icon",
    tabBarLabelStyle: styles.label,
    tabBarIcon: (props) => <TabBarIcon icon={ICONS_BY_ROUTE[route.name]} {...props} />,
    tabBarStyle: [
      { height: TAB_BAR_HEIGHT + insets.bottom, paddingTop: 2 },
      // The bar overlays the map, so hiding it for Member detail does not resize the map.
      route.name === "Map" && styles.overlay,
      route.params?.memberId && styles.hidden,
    ],
  });

  return (
    <Navigator screenOptions={getTabOptions}>
      <Screen
        name="Map"
        component={MapScreen}
        options={{ title: t("map.title"), ...sosBadgeOptions }}
      />
      <Screen name="Circle" component={CircleScreen} options={{ title: t("circle.title") }} />
      <Screen name="Places" component={PlacesScreen} options={{ title: t("places.title") }} />
      <Screen name="Settings" component={SettingsScreen} options={{ title: t("settings.title") }} />
    </Navigator>
  );
}

const styles = StyleSheet.create({
  iconPill: {
    width: 56,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
  },
  label: {
    marginHorizontal: -spacing.xs,
    marginTop: spacing.xs,
    fontSize: 11,
    lineHeight: 15,
    fontWeight: "600",
  },
  badge: { top: -5, end: -12, fontWeight: "700" },
  overlay: { position: "absolute" },
  hidden: { display: "none" },
});

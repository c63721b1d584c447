import {
  BriefcaseIcon,
  Building2Icon,
  GraduationCapIcon,
  HospitalIcon,
  HouseIcon,
  MapPinIcon,
  ShieldIcon,
  ShoppingBagIcon,
  TrainFrontIcon,
  TreesIcon,
  UtensilsIcon,
} from "../../components/icons.js";

export const PRESET_ICONS = { home: HouseIcon, school: GraduationCapIcon, work: BriefcaseIcon };

export const CATEGORY_ICONS = {
  food: UtensilsIcon,
  shop: ShoppingBagIcon,
  school: GraduationCapIcon,
  health: HospitalIcon,
  safety: ShieldIcon,
  park: TreesIcon,
  transit: TrainFrontIcon,
  town: Building2Icon,
};

/** Returns the icon of the preset whose name occurs in `placeName`, or a plain pin. */
export function getPlaceIcon(t, placeName) {
  const preset = Object.keys(PRESET_ICONS).find((key) =>
    placeName.toLowerCase().includes(t(`placeEditor.preset.${key}`).toLowerCase()),
  );
  return PRESET_ICONS[preset] ?? MapPinIcon;
}

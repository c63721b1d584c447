import ListRow from "../../components/ListRow.js";
import MemberActions from "../../components/MemberActions.js";
import MemberAvatar from "../../components/MemberAvatar.js";
import SheetPage from "../../components/SheetPage.js";
import { useCloseScreen } from "../../hooks/useCloseScreen.js";
import { getMemberName } from "../../utils/members.js";

export default function MemberActionsScreen({ navigation, route }) {
  const { connection } = route.params;
  const closeScreen = useCloseScreen();
  return (
    <SheetPage>
      <ListRow
        leading={<MemberAvatar connection={connection} />}
        title={getMemberName(connection)}
        subtitle={connection.nickname && connection.memberDisplayName}
      />
      <MemberActions
        connection={connection}
        onRename={() => navigation.replace("RenameMember", { connection })}
        onRemoved={closeScreen}
      />
    </SheetPage>
  );
}

import Avatar from "./Avatar.js";

export default function MemberAvatar({ connection, ...props }) {
  return <Avatar uid={connection.memberId} name={connection.memberDisplayName} {...props} />;
}

export default function TextCommand({ label, buttonLabel, onSubmit }) {
  return (
    <form action={(formData) => onSubmit(formData.get("text").trim())}>
      <input name="text" aria-label={label} placeholder={label} required />
      <button>{buttonLabel}</button>
    </form>
  );
}

import { useRequest } from "./useRequest.js";

/**
 * Like `useRequest`, for a react-hook-form `form`: validates it, passes its values to `request`,
 * and shows a failure in the form's `FormError`.
 */
export function useFormRequest(form, request) {
  const [sendRequest, isBusy] = useRequest(request, (message) =>
    form.setError("root", { message }),
  );
  return [form.handleSubmit((values) => sendRequest(values)), isBusy];
}

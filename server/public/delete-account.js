const emailForm = document.querySelector('#email-form');
const codeForm = document.querySelector('#code-form');

handleSubmit(emailForm, async () => {
  await sendRequest('POST', 'auth/code', { email: emailForm.email.value });
  document.querySelector('#recipient').textContent = emailForm.email.value;
  codeForm.hidden = false;
  codeForm.code.focus();
});

handleSubmit(codeForm, async () => {
  const credentials = { email: emailForm.email.value, code: codeForm.code.value };
  const { token } = await (await sendRequest('POST', 'auth/verify', credentials)).json();
  await sendRequest('DELETE', 'me', undefined, { Authorization: `Bearer ${token}` });
  document.querySelector('#confirmation').hidden = false;
});

/** Hides `form` when `submitForm` succeeds, and shows the error in it otherwise. */
function handleSubmit(form, submitForm) {
  const button = form.querySelector('button');
  const errorElement = form.querySelector('[role=alert]');
  form.addEventListener('submit', async (event) => {
    event.preventDefault();
    button.disabled = true;
    errorElement.textContent = '';
    try {
      await submitForm();
      form.hidden = true;
    } catch (error) {
      errorElement.textContent =
        error.userMessage ?? 'We could not reach Exerta. Please try again.';
    }
    button.disabled = false;
  });
}

async function sendRequest(method, url, body, headers) {
  const response = await fetch(url, {
    method,
    headers: { 'Content-Type': 'application/json', ...headers },
    body: JSON.stringify(body),
  });
  if (response.ok) return response;
  const error = new Error(`${method} ${url} returned HTTP ${response.status}`);
  throw Object.assign(error, { userMessage: (await response.json()).message });
}

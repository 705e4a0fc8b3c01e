// The forms work without this script. It shows the browser's validation results inline, so that a
// typed password survives a mistake in the other field, and enables the password toggle.

const form = document.querySelector('form');
const passwordToggle = form.querySelector('.password-toggle');

function setFieldError(input, message) {
  input.setAttribute('aria-invalid', message !== '');
  document.getElementById(`${input.id}-error`).textContent = message;
}

for (const input of form.querySelectorAll('input[data-error]')) {
  input.addEventListener('input', () => setFieldError(input, ''));
  input.addEventListener('invalid', (event) => {
    event.preventDefault();
    setFieldError(input, input.dataset.error);
    form.querySelector('input:invalid').focus();
  });
}

form.addEventListener('submit', () => form.setAttribute('aria-busy', true));
window.addEventListener('pageshow', () => form.removeAttribute('aria-busy'));

if (passwordToggle) {
  const { password } = form.elements;
  passwordToggle.hidden = false;
  passwordToggle.addEventListener('click', () => {
    password.type = password.type === 'password' ? 'text' : 'password';
    passwordToggle.setAttribute('aria-pressed', password.type === 'text');
  });
}

/* Sign-in and password reset. */

.form-page {
  display: grid;
  gap: 12px;
  width: 100%;
  max-width: 440px;
  margin: 0 auto;
}
.form-page .hero {
  gap: 8px;
  padding: 24px 16px;
}
.form {
  display: grid;
  gap: 16px;
  padding-bottom: 8px;
}

.field {
  display: grid;
  gap: 6px;
}
.field label {
  font-size: 0.9375rem;
  font-weight: 500;
}
.field input {
  width: 100%;
  min-height: 50px;
  padding: 0 14px;
  border: 1px solid var(--secondary-text);
  border-radius: var(--control-radius);
  background: var(--surface);
  color: var(--text);
}
.field input:focus-visible {
  outline-offset: -1px;
}
.field input[aria-invalid] {
  border-color: var(--danger);
  outline-color: var(--danger);
}
.field-hint,
.field-error {
  color: var(--secondary-text);
  font-size: 0.8125rem;
}
.field-error {
  color: var(--danger);
  font-weight: 500;
}

.banner {
  display: flex;
  gap: 8px;
  padding: 12px;
  border-radius: var(--control-radius);
  background: var(--soft-fill);
  font-size: 0.9375rem;
}
.banner-error {
  background: color-mix(in srgb, var(--danger) 14%, var(--surface));
}
.banner-error .icon {
  color: var(--danger);
}

.link-row {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-around;
  column-gap: 12px;
}
.text-link {
  display: grid;
  place-items: center;
  min-height: var(--touch-target);
  color: var(--primary);
  font-size: 0.9375rem;
  font-weight: 600;
}
.text-link:hover {
  text-decoration: underline;
}
.form > :last-child {
  margin-top: -8px;
}

.footnote {
  color: var(--secondary-text);
  font-size: 0.8125rem;
  text-align: center;
  text-wrap: balance;
}

@media screen and (min-width: 840px) {
  .form-page {
    grid-template-columns: 1fr 1fr;
    gap: 16px;
    max-width: 840px;
    min-height: 380px;
    margin-top: 8vh;
  }
  .form-page .hero {
    justify-content: flex-end;
    gap: 12px;
    padding: 32px;
  }
  .form-page .hero::before {
    content: '';
    flex: 1;
    min-height: 96px;
    background: url('trail.svg') right top / contain no-repeat;
  }
  .form-page h1 {
    font-size: 2.25rem;
    line-height: 1.1;
  }
  .form {
    align-content: center;
    padding: 32px 32px 20px;
  }
}

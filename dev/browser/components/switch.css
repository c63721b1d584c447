.phone-switch {
  position: relative;
  flex: none;
  width: 51px;
  height: 31px;
  border: 0;
  border-radius: 16px;
  cursor: pointer;
}
.phone-switch:disabled {
  opacity: 0.5;
}
.phone-switch::after {
  content: "";
  position: absolute;
  top: 2px;
  inset-inline-start: 2px;
  width: 27px;
  height: 27px;
  border-radius: 50%;
  background: white;
  transition: inset-inline-start 150ms;
}
.phone-switch[aria-checked="true"]::after {
  inset-inline-start: 22px;
}

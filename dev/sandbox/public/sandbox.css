body {
  margin: 0;
  font:
    15px/1.5 system-ui,
    sans-serif;
  color: #12121a;
  background: #f7f7fa;
}
nav {
  display: flex;
  flex-wrap: wrap;
  gap: 8px 20px;
  padding: 16px 24px;
  color: #fff;
  background: #31108c;
}
nav a {
  color: #d6c7fb;
  text-decoration: none;
}
nav a.current {
  color: #fff;
  font-weight: 600;
}
main {
  max-width: 860px;
  margin: auto;
  padding: 8px 24px 48px;
}
article,
.card {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
  margin: 12px 0;
  padding: 14px;
  border: 1px solid #e7e7ed;
  border-radius: 16px;
  background: #fff;
}
article > div {
  flex: 1;
  min-width: 200px;
  overflow-wrap: anywhere;
}
article img {
  width: 132px;
  height: 96px;
  border-radius: 8px;
  object-fit: cover;
}
h3,
article p {
  margin: 0;
}
form {
  display: flex;
  flex-wrap: wrap;
  align-items: end;
  gap: 8px;
}
label {
  display: grid;
  font-size: 13px;
  color: #4b4b58;
}
input,
select,
button {
  min-height: 36px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  font: inherit;
  background: #f1f1f5;
}
button {
  color: #fff;
  background: #5a1ff0;
  font-weight: 600;
  cursor: pointer;
}
.muted {
  color: #6c6c7a;
}
.notice,
.tag {
  padding: 8px 12px;
  border-radius: 12px;
  color: #5a1ff0;
  background: #f1ecff;
}
.tag {
  padding: 2px 8px;
  font-size: 12px;
}

from aangan.mail import MailMessage


class ConsoleMailer:
    def send(self, message: MailMessage) -> None:
        print(f"Mail to {message.recipient}: {message.subject}\n{message.text}", flush=True)
